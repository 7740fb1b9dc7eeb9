/** Browser stand-in for haptics: a computer has no vibration motor. */
export const haptics = {
	notifySelection() {},
	notifySuccess() {},
	notifyError() {},
};
