import "intl-pluralrules"

import i18next from "i18next"
import { initReactI18next } from "react-i18next"

import { account } from "./pt-BR/account"
import { audit } from "./pt-BR/audit"
import { common } from "./pt-BR/common"
import { dashboard } from "./pt-BR/dashboard"
import { employees } from "./pt-BR/employees"
import { imports } from "./pt-BR/imports"
import { mealHistory } from "./pt-BR/mealHistory"
import { memberships } from "./pt-BR/memberships"
import { notifications } from "./pt-BR/notifications"
import { orders } from "./pt-BR/orders"
import { organization } from "./pt-BR/organization"
import { queue } from "./pt-BR/queue"
import { ratings } from "./pt-BR/ratings"
import { reports } from "./pt-BR/reports"
import { settings } from "./pt-BR/settings"
import { tabs } from "./pt-BR/tabs"
import { today } from "./pt-BR/today"

const translation = {
  account,
  audit,
  common,
  dashboard,
  employees,
  imports,
  mealHistory,
  memberships,
  notifications,
  orders,
  organization,
  queue,
  ratings,
  reports,
  settings,
  tabs,
  today,
}

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation }
  }
}

void i18next.use(initReactI18next).init({
  lng: "pt-BR",
  resources: { "pt-BR": { translation } },
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
})
