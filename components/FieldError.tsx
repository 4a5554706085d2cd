import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

interface FieldErrorProps {
  message: string;
}

export const FieldError = ({ message }: FieldErrorProps) => {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="secondary" color="error">
      {message}
    </AppText>
  );
};
