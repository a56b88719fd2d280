export { NewConnectionScreen as default } from "../../connections/ConnectionEditorScreens";
