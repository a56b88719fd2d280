export { FieldPickerScreen as default } from "../../../connections/FieldPickerScreen";
