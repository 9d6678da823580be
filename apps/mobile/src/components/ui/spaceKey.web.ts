/** react-native-web presses only buttons with the space bar, not checkboxes, radios, switches or tabs. */
export const spaceKeyProps = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent): void {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat) press();
  },
});
