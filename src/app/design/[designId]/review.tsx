export { ReviewScreen as default } from "../../../editor/ReviewScreen";
