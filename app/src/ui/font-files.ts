export const fontFiles: Record<'Marcellus' | 'Mukta' | 'MuktaSemiBold', number> = {
  Marcellus: require('../../assets/fonts/marcellus.ttf'),
  Mukta: require('../../assets/fonts/mukta-regular.ttf'),
  MuktaSemiBold: require('../../assets/fonts/mukta-semibold.ttf'),
};
