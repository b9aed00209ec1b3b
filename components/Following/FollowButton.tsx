import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { ColorName } from '@/constants/colors';
import { useFollowToggle } from '@/hooks/Following/useFollowToggle';
import type { FollowTarget } from '@/services/api/follows';

type FollowButtonProps = {
  target: FollowTarget;
  variant: 'icon' | 'labelled';
  /** Of the icon variant. */
  color?: ColorName;
  /** Of the labelled variant, until the target is followed. */
  label?: string;
};

export function FollowButton({ target, variant, color, label = 'Follow' }: FollowButtonProps) {
  const { isFollowing, toggleFollow } = useFollowToggle(target);
  const icon = isFollowing ? 'star' : 'star-outline';
  if (variant === 'icon') {
    const action = `${isFollowing ? 'Unfollow' : 'Follow'} this ${target.type}`;
    return <IconButton icon={icon} label={action} color={color} onPress={toggleFollow} />;
  }
  return (
    <Button
      icon={icon}
      size="compact"
      variant={isFollowing ? 'primary' : 'outline'}
      label={isFollowing ? 'Following' : label}
      onPress={toggleFollow}
    />
  );
}
