export { ConnectionsScreen as default } from "../../connections/ConnectionsScreen";
