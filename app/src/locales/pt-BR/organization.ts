export const organization = {
  front: { inactive: "Desativada" },
  frontsField: {
    allHint: "Inclui as que forem criadas depois",
    some: "Só algumas frentes",
  },
} as const
