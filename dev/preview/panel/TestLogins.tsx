import {ACCOUNTS, DEV_PASSWORD} from '../../seed/accounts';
import {Section} from './fields';

const {staff, ...otherAccounts} = ACCOUNTS;

export function TestLogins() {
  return (
    <Section title="Test logins">
      <div className="login">
        <code>{staff.email}</code>
        <code>{DEV_PASSWORD}</code>
      </div>
      <details>
        <summary>More accounts, with the same password</summary>
        {Object.values(otherAccounts).map(({email, description}) => (
          <div key={email}>
            <code>{email}</code>
            <p>{description}</p>
          </div>
        ))}
      </details>
    </Section>
  );
}
