import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { Card } from '@/components/Card'
import { IconTile } from '@/components/IconTile'
import { Inline, Stack } from '@/components/Layout'
import { Text } from '@/components/Text'
import { useUser } from '@/features/auth/hooks/useSession'

export function ProfileCard(): ReactNode {
  const { username, email } = useUser()
  return (
    <Card>
      <Inline gap="md">
        <IconTile icon={UserRound} tint="accent" />
        <Stack fill gap="none">
          <Text weight="bold">{username}</Text>
          <Text variant="caption" tone="muted">
            {email}
          </Text>
        </Stack>
      </Inline>
    </Card>
  )
}
