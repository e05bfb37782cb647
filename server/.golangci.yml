version: "2"

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errorlint
    - gocritic
    - modernize
    - noctx
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - usestdlibvars
    - usetesting
    - wastedassign

  settings:
    depguard:
      rules:
        fiber:
          files: [$all, "!**/internal/httpapi/**", "!**/internal/realtime/**"]
          deny:
            - { pkg: github.com/gofiber, desc: only httpapi and realtime import Fiber }
        job-libraries:
          files: [$all, "!**/internal/job/**"]
          deny:
            - { pkg: github.com/hibiken/asynq, desc: only job imports asynq }
            - { pkg: github.com/robfig/cron, desc: only job imports cron }
        test-support:
          files: [$all, "!$test", "!**/apitest/**", "!**/databasetest/**"]
          deny:
            - { pkg: kilopost/server/internal/apitest, desc: only tests import it }
            - { pkg: kilopost/server/internal/database/databasetest, desc: only tests import it }

        # A package imports from its own layer and the later ones: transport, features, delivery, services, base.
        features-layer:
          files:
            - "**/internal/**"
            - "!$test"
            - "!**/internal/{apitest,application,httpapi,job,realtime}/**"
          deny:
            - { pkg: kilopost/server/internal/application, desc: it is in the transport layer }
            - { pkg: kilopost/server/internal/httpapi, desc: it is in the transport layer }
            - { pkg: kilopost/server/internal/job, desc: it is in the transport layer }
            - { pkg: kilopost/server/internal/realtime, desc: it is in the transport layer }
        delivery-and-services-layers:
          list-mode: lax
          files: ["**/internal/{delivery,account,mail,photo,routepoint,weather}/**", "!$test"]
          deny:
            - { pkg: kilopost/server/internal, desc: it is above the services layer }
          allow:
            - kilopost/server/internal/account
            - kilopost/server/internal/mail
            - kilopost/server/internal/photo
            - kilopost/server/internal/routepoint
            - kilopost/server/internal/weather
            - kilopost/server/internal/apitypes
            - kilopost/server/internal/apperror
            - kilopost/server/internal/database
            - kilopost/server/internal/geo
            - kilopost/server/internal/i18n
            - kilopost/server/internal/pagination
            - kilopost/server/internal/usertext
        base-layer:
          list-mode: lax
          files:
            [
              "**/internal/{apitypes,apperror,config,database,geo,i18n,pagination,usertext,validation}/**",
              "!$test",
            ]
          deny:
            - { pkg: kilopost/server/internal, desc: it is above the base layer }
          allow:
            - kilopost/server/internal/apitypes
            - kilopost/server/internal/apperror
            - kilopost/server/internal/database

  exclusions:
    presets: [std-error-handling]
    rules:
      # openapi.yaml documents the operations that these methods implement.
      - { linters: [revive], text: "exported method Handlers\\." }

formatters:
  enable: [gofmt]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
