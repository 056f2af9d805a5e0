/// <reference types="nativewind/types" />

declare module '*.css';

declare module '*.woff2' {
  const asset: string;
  export default asset;
}
