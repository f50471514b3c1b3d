/** React Native's FormData streams a file part from its URI. */
interface FormData {
  append(name: string, file: { uri: string; name: string; type: string }): void;
}
