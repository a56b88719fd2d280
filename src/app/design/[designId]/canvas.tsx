export { CanvasScreen as default } from "../../../canvas/CanvasScreen";
