import type { Schema } from '@/types/api';

export const SOCIAL_LINK_KINDS = {
  website: { label: 'Website', icon: 'globe-outline' },
  instagram: { label: 'Instagram', icon: 'logo-instagram' },
  facebook: { label: 'Facebook', icon: 'logo-facebook' },
  x: { label: 'X', icon: 'logo-x' },
  tiktok: { label: 'TikTok', icon: 'logo-tiktok' },
  youtube: { label: 'YouTube', icon: 'logo-youtube' },
} as const satisfies Record<Schema<'SocialLinkKind'>, { label: string; icon: string }>;
