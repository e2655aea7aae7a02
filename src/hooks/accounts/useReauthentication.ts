import { useParentScope } from '../../context/ParentContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import type { PlatformProvider } from '../../services/accounts/platformSignIn';
import {
  type IdentityProof,
  reauthenticate,
  type Reauthentication,
} from '../../services/accounts/reauthentication';
import { type Action, useAction } from '../useAction';

/** Returns the providers that the account is linked to and this device offers. */
export function useLinkedProviders(): PlatformProvider[] {
  const { providers } = useServices().platformSignIn;
  const signInMethods = useSession((state) => state.signInMethods);
  return providers.filter((provider) => signInMethods.includes(provider));
}

/** The result is null when the parent cancels a provider's prompt. */
export function useReauthentication(): Action<[IdentityProof], Reauthentication | null> {
  const { client } = useParentScope();
  const { platformSignIn } = useServices();
  return useAction((proof: IdentityProof) => reauthenticate(client, platformSignIn, proof));
}
