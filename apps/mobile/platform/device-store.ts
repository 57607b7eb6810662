export { getItemAsync as readDeviceValue, setItemAsync as writeDeviceValue } from 'expo-secure-store';
