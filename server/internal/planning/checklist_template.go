package planning

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/usertext"
)

// checklistTemplate has the fields of apitypes.ChecklistTemplate, so that it converts to that type.
type checklistTemplate struct {
	ID    uuid.UUID
	Items []apitypes.ChecklistTemplateItem `gorm:"serializer:json"`
	Name  string
}

// ListChecklistTemplates returns every template, by name.
func (s *Service) ListChecklistTemplates(ctx context.Context) ([]apitypes.ChecklistTemplate, error) {
	var rows []checklistTemplate
	if err := s.db.WithContext(ctx).Order("name_key").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list checklist templates: %w", err)
	}
	templates := make([]apitypes.ChecklistTemplate, len(rows))
	for index, row := range rows {
		templates[index] = apitypes.ChecklistTemplate(row)
	}
	return templates, nil
}

// SaveChecklistTemplate creates a template, or replaces the one of the same name.
func (s *Service) SaveChecklistTemplate(
	ctx context.Context, input apitypes.ChecklistTemplateInput,
) (apitypes.ChecklistTemplate, error) {
	name, err := usertext.TrimRequired(input.Name, "/name")
	if err != nil {
		return apitypes.ChecklistTemplate{}, err
	}
	row := checklistTemplate{ID: uuid.New(), Name: name}
	for index, item := range input.Items {
		if item.Label, err = usertext.TrimRequired(item.Label, fmt.Sprintf("/items/%d/label", index)); err != nil {
			return apitypes.ChecklistTemplate{}, err
		}
		row.Items = append(row.Items, item)
	}
	err = s.upsertByName(ctx, &row)
	return apitypes.ChecklistTemplate(row), err
}

// DeleteChecklistTemplate deletes a template. Deliveries created from it keep their checklists.
func (s *Service) DeleteChecklistTemplate(ctx context.Context, id uuid.UUID) error {
	return s.deleteByID(ctx, &checklistTemplate{}, id)
}
