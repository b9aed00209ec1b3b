import { z } from 'zod';

import { TEAM_COLORS } from '@/constants/colors';
import { AGE_GROUPS } from '@/constants/programs';
import type { Schema } from '@/types/api';
import { getSeasonName } from '@/utils/seasons';

import { nameSchema, optionalNameSchema } from './fields';
import { programTypeSchema } from './organization';

const SOCIAL_LINK_KINDS_BY_DOMAIN: Record<string, Schema<'SocialLinkKind'>> = {
  'instagram.com': 'instagram',
  'facebook.com': 'facebook',
  'fb.com': 'facebook',
  'x.com': 'x',
  'twitter.com': 'x',
  'tiktok.com': 'tiktok',
  'youtube.com': 'youtube',
  'youtu.be': 'youtube',
};

/** Accepts a link without its scheme, as people usually type one. */
export const socialLinkSchema = z
  .string()
  .trim()
  .transform((text) => (text.includes('://') ? text : `https://${text}`))
  .refine((url) => /^https:/i.test(url), 'Use a link that starts with https://.')
  .refine(
    (url) => /^\w+:\/\/[^\s/@]+\.[^\s/@.]{2,}(\/\S*)?$/.test(url),
    'Enter a link like instagram.com/yourteam.',
  );

export const teamFormSchema = z.object({
  name: nameSchema,
  programType: programTypeSchema,
  ageGroup: z.enum(AGE_GROUPS).nullable(),
  season: optionalNameSchema.min(1, 'Enter a season.'),
  color: z.enum(TEAM_COLORS),
  socialLinks: z.array(z.string()),
  coachEmails: z.array(z.string()),
  /** The path of the stored logo, a picked file that is not uploaded yet, or no logo. */
  logo: z
    .union([z.string(), z.object({ uri: z.string(), name: z.string(), mimeType: z.string() })])
    .nullable(),
});

export type TeamFormValues = z.infer<typeof teamFormSchema>;

function buildSocialLink(url: string): Schema<'SocialLink'> {
  const host = url.split('/')[2] ?? '';
  const domain = host.toLowerCase().split('.').slice(-2).join('.');
  return { kind: SOCIAL_LINK_KINDS_BY_DOMAIN[domain] ?? 'website', url };
}

/** A link that is already stored keeps its kind. */
export function buildTeamFields(
  { logo, ...values }: TeamFormValues,
  storedLinks: Schema<'SocialLink'>[] = [],
): Schema<'TeamFields'> {
  return {
    ...values,
    ageGroup: values.programType === 'club' ? values.ageGroup : null,
    socialLinks: values.socialLinks.map(
      (url) => storedLinks.find((link) => link.url === url) ?? buildSocialLink(url),
    ),
  };
}

export function getTeamFormValues(team: Schema<'TeamRecord'>): TeamFormValues {
  const { name, programType, ageGroup, season, color, coachEmails } = team;
  const socialLinks = team.socialLinks.map((link) => link.url);
  return {
    name,
    programType,
    ageGroup,
    season,
    color,
    coachEmails,
    socialLinks,
    logo: team.logoUrl,
  };
}

export function getNewTeamFormValues(organization: Schema<'OrganizationRecord'>): TeamFormValues {
  return {
    name: '',
    programType: organization.type,
    ageGroup: null,
    season: getSeasonName(new Date()),
    color: TEAM_COLORS[organization.teams.length % TEAM_COLORS.length] ?? TEAM_COLORS[0],
    socialLinks: [],
    coachEmails: [],
    logo: null,
  };
}
