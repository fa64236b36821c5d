import { runWebApp } from "../../app/web/runWebApp"
import { TestLogins } from "./TestLogins"

runWebApp(<TestLogins />)
