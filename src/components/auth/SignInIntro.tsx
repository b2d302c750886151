import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface SignInIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function SignInIntro({ icon, title, message }: SignInIntroProps) {
  return (
    <Column gap="lg">
      <IconTile icon={icon} size={56} />
      <Column gap="sm">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
    </Column>
  );
}
