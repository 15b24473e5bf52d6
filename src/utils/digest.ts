import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** SHA-256 in lowercase hex, as the server computes it for QR values, tag ids and beacon UUIDs. */
export function computeDigest(value: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, value);
}
