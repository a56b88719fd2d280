export { ConnectionDetailScreen as default } from "../../../connections/ConnectionDetailScreen";
