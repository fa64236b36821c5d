/** Users of the seed, offered on the development sign-in screen. */
export const testLogins = {
  supervisor: { email: "marcos@araguaia.example", name: "Marcos Teixeira" },
  restaurant: { email: "lucia@cantina.example", name: "Lúcia Andrade" },
  admin: { email: "paula@araguaia.example", name: "Paula Azevedo" },
  management: { email: "renata@diretoria.example", name: "Renata Moura" },
  spectator: { email: "otavio@araguaia.example", name: "Otávio Lins" },
}
