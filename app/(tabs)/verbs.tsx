export { VerbsScreen as default } from "../../components/verbs/VerbsScreen";
