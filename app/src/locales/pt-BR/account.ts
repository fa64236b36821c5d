export const account = {
  allCompanies: "Todas as empresas",
  company: "Empresa",
  profile: "Perfil",
  switchCompany: "Trocar de empresa",
  signIn: {
    title: "Entrar",
    tagline: "A refeição certa para quem está na frente de serviço.",
    email: "E-mail",
    emailHint: "Enviaremos um código de 6 dígitos.",
    requestCode: "Receber código",
    haveCode: "Já tenho um código",
    noAccount: "Sem cadastro? Fale com o seu administrador.",
    sessionExpired:
      "Sua sessão terminou. Entre novamente: os rascunhos continuam aqui.",
  },
  code: {
    title: "Confira seu e-mail",
    sentTo:
      "Enviamos um código para {{email}}. Ele vale por {{count}} minutos.",
    label: "Código",
    hint: "Não chegou? Olhe também a caixa de spam.",
    submit: "Entrar",
    resend: "Reenviar código",
    resendIn: "Reenviar código em {{count}} s",
    resent: "Novo código enviado",
    storageFailed:
      "Não foi possível salvar o acesso neste aparelho. Peça um novo código.",
  },
  companyPicker: {
    title: "Escolha a empresa",
    message: "Você pode trocar depois, no seu perfil.",
    noAccessTitle: "Sem acesso a empresas",
    noAccessMessage:
      "O acesso é concedido pela sua empresa. Peça ao seu administrador que cadastre o e-mail {{email}}.",
  },
  signOut: {
    action: "Sair",
    confirm: "Sair da conta",
    title: "Sair do Matula?",
    message_zero:
      "Para entrar de novo, você vai precisar de um código enviado por e-mail.",
    message_one: "Há 1 rascunho não enviado neste aparelho. Ele será apagado.",
    message_other:
      "Há {{count}} rascunhos não enviados neste aparelho. Eles serão apagados.",
  },
  recovery: {
    title: "Algo deu errado",
    message:
      "Não foi possível mostrar esta tela. Seus rascunhos continuam salvos.",
    action: "Voltar ao Matula",
  },
} as const
