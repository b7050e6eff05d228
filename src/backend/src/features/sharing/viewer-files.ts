import path from 'node:path'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import { HttpAdapterHost } from '@nestjs/core'
import type { ExpressAdapter } from '@nestjs/platform-express'
import { packagePath } from '@/config/package-path'

/** Serves the laptop viewer's build at `/`. */
@Injectable()
export class ViewerFiles implements OnModuleInit {
  constructor(private readonly http: HttpAdapterHost<ExpressAdapter>) {}

  onModuleInit(): void {
    const { httpAdapter } = this.http
    const build = packagePath('@hearleaf/frontend', 'dist')
    httpAdapter.useStaticAssets(path.join(build, 'assets'), {
      prefix: '/assets',
      immutable: true,
      maxAge: '1y',
    })
    httpAdapter.useStaticAssets(build, {})
  }
}
