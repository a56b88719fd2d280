export { EditConnectionScreen as default } from "../../../connections/ConnectionEditorScreens";
