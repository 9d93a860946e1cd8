// Small settings only: Android caps this store at 6 MB in all, and browsers at about 5.
export { default as keyValue } from '@react-native-async-storage/async-storage';
