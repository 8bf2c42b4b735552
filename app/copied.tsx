export { CopiedWordScreen as default } from "../components/copied-word/CopiedWordScreen";
