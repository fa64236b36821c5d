import type { FrontKind } from "@matula/domain/fronts/schemas"
import type { OrderStatus, OrderType } from "@matula/domain/orders/enums"

import { testLogins } from "../../testLogins"

type Person = { email: string; name: string }

export type SupplierPlan = {
  name: string
  phone: string
  user: Person
  priceLunch?: number
}

export type TeamPlan = {
  name: string
  supervisor: Person
  employeeCount: number
  orderTypes: OrderType[]
  /** How far today's first order has got; null when the team has not ordered. */
  todayStatus: OrderStatus | null
}

export type CompanyPlan = {
  name: string
  cnpj: string
  admin: Person
  suppliers: {
    supplier: SupplierPlan
    fronts: { name: string; kind: FrontKind; teams: TeamPlan[] }[]
  }[]
}

const cantinaDoCerrado: SupplierPlan = {
  name: "Cantina do Cerrado",
  phone: "(63) 90000-0101",
  user: testLogins.restaurant,
}

export const companyPlans: CompanyPlan[] = [
  {
    name: "Florestal Araguaia",
    cnpj: "12.ABC.345/01DE-35",
    admin: testLogins.admin,
    suppliers: [
      {
        supplier: cantinaDoCerrado,
        fronts: [
          {
            name: "Fazenda Boa Vista",
            kind: "external",
            teams: [
              {
                name: "Plantio 1",
                supervisor: testLogins.supervisor,
                employeeCount: 10,
                orderTypes: ["field"],
                todayStatus: null,
              },
              {
                name: "Plantio 2",
                supervisor: {
                  email: "rosana@araguaia.example",
                  name: "Rosana Queiroz",
                },
                employeeCount: 25,
                orderTypes: ["field"],
                todayStatus: "preparing",
              },
            ],
          },
          {
            name: "Sede",
            kind: "internal",
            teams: [
              {
                name: "Administrativo",
                supervisor: {
                  email: "helena@araguaia.example",
                  name: "Helena Duarte",
                },
                employeeCount: 9,
                orderTypes: ["office"],
                todayStatus: "pending",
              },
            ],
          },
        ],
      },
      {
        supplier: {
          name: "Fogão de Lenha",
          phone: "(63) 90000-0202",
          user: { email: "geraldo@fogao.example", name: "Geraldo Pires" },
          priceLunch: 2350,
        },
        fronts: [
          {
            name: "Horto Santa Rita",
            kind: "external",
            teams: [
              {
                name: "Colheita",
                supervisor: {
                  email: "valdir@araguaia.example",
                  name: "Valdir Macedo",
                },
                employeeCount: 22,
                orderTypes: ["field", "dinner"],
                todayStatus: "picked_up",
              },
              {
                name: "Viveiro",
                supervisor: {
                  email: "sonia@araguaia.example",
                  name: "Sônia Prado",
                },
                employeeCount: 18,
                orderTypes: ["field"],
                todayStatus: "ready",
              },
            ],
          },
        ],
      },
    ],
  },
  {
    name: "Construtora Ipê",
    cnpj: "11.222.333/0001-81",
    admin: { email: "carlos@ipe.example", name: "Carlos Menezes" },
    suppliers: [
      {
        supplier: cantinaDoCerrado,
        fronts: [
          {
            name: "Sede",
            kind: "internal",
            teams: [
              {
                name: "Engenharia",
                supervisor: { email: "bruna@ipe.example", name: "Bruna Sales" },
                employeeCount: 13,
                orderTypes: ["office"],
                todayStatus: "pending",
              },
            ],
          },
        ],
      },
      {
        supplier: {
          name: "Sabor da Estrada",
          phone: "(64) 90000-0303",
          user: { email: "neide@sabor.example", name: "Neide Campos" },
        },
        fronts: [
          {
            name: "Ponte do Rio Claro",
            kind: "external",
            teams: [
              {
                name: "Fundações",
                supervisor: { email: "jair@ipe.example", name: "Jair Fontes" },
                employeeCount: 28,
                orderTypes: ["field"],
                todayStatus: "picked_up",
              },
              {
                name: "Turno da noite",
                supervisor: {
                  email: "wilson@ipe.example",
                  name: "Wilson Brito",
                },
                employeeCount: 24,
                orderTypes: ["lodging", "dinner"],
                todayStatus: "picked_up",
              },
            ],
          },
        ],
      },
    ],
  },
]
