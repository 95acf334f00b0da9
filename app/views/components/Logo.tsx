import type { ReactElement } from "react";
import { Image } from "react-native";
import logoImage from "../../assets/splash-icon.png";

/** The app icon. It is decorative: screen readers skip it. */
export const Logo = ({ size }: { size: number }): ReactElement => (
  <Image source={logoImage} aria-hidden style={{ width: size, height: size }} />
);
