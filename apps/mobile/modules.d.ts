// The package types only its root, which would bundle every icon.
declare module '@lucide/lab/dist/esm/icons/*' {
  const icon: import('lucide-react-native').IconNode;
  export default icon;
}

declare module '@expo-google-fonts/*.ttf' {
  const asset: number;
  export default asset;
}
