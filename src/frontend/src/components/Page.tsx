import type { ReactNode } from 'react'

type Props = { heading?: ReactNode; tools: ReactNode; children: ReactNode }

export function Page({ heading, tools, children }: Props): ReactNode {
  return (
    <div className="page">
      <header>
        <div className="brand">
          <img src="/favicon.svg" alt="" width={40} height={40} />
          Hearleaf
        </div>
        {heading}
        <div className="tools">{tools}</div>
      </header>
      <main>{children}</main>
    </div>
  )
}
