import type { Receipt } from '@/drizzle/schema';

export const EXTENSIONS: Record<Receipt['mimeType'], string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};
