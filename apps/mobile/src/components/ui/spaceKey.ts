/** Extra props that let the space bar press a control. Phones need none. */
export const spaceKeyProps = (_press: () => void): object => ({});
