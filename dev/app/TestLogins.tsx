import { ROLES } from "@matula/domain/access/roles"
import { roleLabels } from "@matula/domain/format/labels"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { SectionTitle } from "../../app/src/components/display/SectionTitle"
import { RequestErrorNotice } from "../../app/src/components/feedback/RequestErrorNotice"
import { ListRow } from "../../app/src/components/lists/ListRow"
import { useRuntime } from "../../app/src/hooks/useRuntime"
import {
  useRequestCodeMutation,
  useVerifyCodeMutation,
} from "../../app/src/services/api/auth"
import { useAppDispatch } from "../../app/src/store/hooks"
import { signIn } from "../../app/src/store/session/thunks"
import { testLogins } from "../testLogins"

/** Runs the real code exchange, reading the code from the development server. */
export function TestLogins(): ReactElement {
  const dispatch = useAppDispatch()
  const { httpClient } = useRuntime()
  const [requestCode] = useRequestCodeMutation()
  const [verifyCode] = useVerifyCodeMutation()
  const [error, setError] = useState<unknown>()

  async function signInAsUser(email: string): Promise<void> {
    await requestCode({ email }).unwrap()
    const { data } = await httpClient.sendRequest<{ code: string }>({
      url: "/dev/code",
      params: { email },
    })
    await dispatch(
      signIn(await verifyCode({ email, code: data.code }).unwrap())
    )
  }

  return (
    <View>
      <SectionTitle title="Acessos de teste" />
      <RequestErrorNotice error={error} />
      {ROLES.map((role) => (
        <ListRow
          key={role}
          title={roleLabels[role]}
          subtitle={testLogins[role].email}
          onPress={() => signInAsUser(testLogins[role].email).catch(setError)}
        />
      ))}
    </View>
  )
}
