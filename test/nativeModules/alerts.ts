import { NativeModules } from 'react-native';

const DIALOG_CONSTANTS = {
  buttonClicked: 'buttonClicked',
  dismissed: 'dismissed',
  buttonPositive: -1,
  buttonNegative: -2,
};

/** Holds `pressButton(label)`, with `destructiveLabel` on iOS and `dismiss()` on Android. */
export const currentAlert = {};

NativeModules.AlertManager.alertWithArgs = ({ buttons, destructiveButtonKey }, onPress) => {
  const labels = buttons.flatMap(Object.values);
  currentAlert.destructiveLabel = labels[destructiveButtonKey];
  currentAlert.pressButton = (label) => onPress(labels.indexOf(label));
};

NativeModules.DialogManagerAndroid = {
  getConstants: () => DIALOG_CONSTANTS,
  showAlert(config, _onError, onAction) {
    currentAlert.dismiss = () => config.cancelable && onAction(DIALOG_CONSTANTS.dismissed);
    currentAlert.pressButton = (label) => {
      const buttonName = Object.keys(config).find((name) => config[name] === label);
      onAction(DIALOG_CONSTANTS.buttonClicked, DIALOG_CONSTANTS[buttonName]);
    };
  },
};
