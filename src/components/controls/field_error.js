import {useAnnouncement} from '../messages/use_announcement';
import {AppText} from './app_text';

/** The validation `message` of a field, which screen readers speak at once. */
export function FieldError({message, ...textProps}) {
  useAnnouncement(message);
  return (
    <AppText variant="secondary" color="danger" role="alert" {...textProps}>
      {message}
    </AppText>
  );
}
