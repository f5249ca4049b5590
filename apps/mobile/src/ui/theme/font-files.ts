import regular from '@expo-google-fonts/archivo/400Regular/Archivo_400Regular.ttf';
import strong from '@expo-google-fonts/archivo/600SemiBold/Archivo_600SemiBold.ttf';
import heavy from '@expo-google-fonts/archivo/800ExtraBold/Archivo_800ExtraBold.ttf';
import { fonts } from './tokens';

export const fontFiles = { [fonts.regular]: regular, [fonts.strong]: strong, [fonts.heavy]: heavy };

/** Phones take one family, and find missing letters by themselves. */
export const fontStack = (font: string) => font;
