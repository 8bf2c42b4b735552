export { BadLinkScreen as default } from "../components/message/MessageScreen";
