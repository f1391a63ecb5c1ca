// The sheet's own input calls a native-only method when it loses focus.
export { TextInput as SheetInput } from 'react-native';
