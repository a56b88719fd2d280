export { PaywallScreen as default } from "../billing/PaywallScreen";
