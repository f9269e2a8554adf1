import { IonModal } from "@ionic/react";
import type { ComponentProps } from "react";

/** In a file of its own, so that Ionic's modal can stay out of the first load. It would mount its content two frames late. */
export const Modal = (props: ComponentProps<typeof IonModal>) => <IonModal isOpen keepContentsMounted {...props} />;
