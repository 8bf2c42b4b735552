import type { ModalTracker } from "../core/modal-tracker";
import { createRequiredContext } from "./required-context";

export const [ModalContext, useModals] = createRequiredContext<ModalTracker>("ModalContext");
