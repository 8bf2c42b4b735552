import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_400Regular_Italic } from "@expo-google-fonts/literata/400Regular_Italic";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import { NotoSerif_400Regular } from "@expo-google-fonts/noto-serif/400Regular";
import { Vazirmatn_400Regular } from "@expo-google-fonts/vazirmatn/400Regular";
import { Vazirmatn_700Bold } from "@expo-google-fonts/vazirmatn/700Bold";

export const FONT_ASSETS = {
  Literata_400Regular,
  Literata_400Regular_Italic,
  Literata_600SemiBold,
  NotoSerif_400Regular,
  Vazirmatn_400Regular,
  Vazirmatn_700Bold,
};
