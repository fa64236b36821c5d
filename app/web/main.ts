import { runWebApp } from "./runWebApp"

runWebApp()
