import * as Device from 'expo-device';

/** The model, such as "Pixel 9", or null. It tells a user's sessions apart. */
export const deviceName = Device.modelName;
