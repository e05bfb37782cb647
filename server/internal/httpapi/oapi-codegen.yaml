package: httpapi
output: server.gen.go
generate:
  fiber-v3-server: true
  strict-server: true
additional-imports:
  - alias: .
    package: kilopost/server/internal/apitypes
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
