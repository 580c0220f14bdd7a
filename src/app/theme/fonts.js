import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import medium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import semiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import bold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import mono from '@expo-google-fonts/roboto-mono/400Regular/RobotoMono_400Regular.ttf';

/** The bundled file of each font family that the screens use. An entry point loads them. */
export const screenFonts = {'Inter-Regular': regular, 'Inter-Medium': medium, 'Inter-SemiBold': semiBold, 'Inter-Bold': bold, 'RobotoMono-Regular': mono};
