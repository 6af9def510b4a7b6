import { Card, IconBadge, Row, Section, Text } from '../../components';
import { spacing } from '../../theme';

/** A few short statements, as `{icon: text}`. */
const Consequences = ({ title, tone, byIcon }) => (
  <Section title={title}>
    <Card>
      {Object.entries(byIcon).map(([icon, text]) => (
        <Row key={icon} gap={spacing.md}>
          <IconBadge icon={icon} tone={tone} size={32} />
          <Text variant="small">{text}</Text>
        </Row>
      ))}
    </Card>
  </Section>
);

export default Consequences;
