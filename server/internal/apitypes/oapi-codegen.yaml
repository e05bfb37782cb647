package: apitypes
output: types.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # No path references the socket schemas.
  skip-prune: true
  overlay:
    path: overlay.yaml
