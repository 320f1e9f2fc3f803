const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function assignColor(value) {
  return (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value }),
  });
}

function assignThemeItem(modConfig) {
  return {
    ...modConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  };
}

/** Sets the colour of Android's date and time dialogs and text selection handles. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const configWithColors = withAndroidColorsNight(
    withAndroidColors(config, assignColor(light)),
    assignColor(dark),
  );
  return withAndroidStyles(configWithColors, assignThemeItem);
};
