import { IonModal } from "@ionic/react";
import type { ComponentProps } from "react";

/** In a file of its own, so that Ionic's modal can stay out of the first load. */
export const Modal = (props: ComponentProps<typeof IonModal>) => <IonModal isOpen {...props} />;
