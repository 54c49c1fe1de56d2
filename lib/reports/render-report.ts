import { renderFlockList } from './flock-list';
import { renderFlockRegister } from './flock-register';
import { renderOffspring } from './offspring';
import { renderPedigree } from './pedigree-certificate';
import type { Report, ReportContext } from './report';
import type { ReportRequest } from './request';
import { renderShowResults } from './show-results';
import { renderTopBirds } from './top-birds';
import { renderVaccinationList } from './vaccination-list';

function renderByKind(request: ReportRequest, context: ReportContext): Promise<Report> {
  switch (request.kind) {
    case 'flock':
      return renderFlockList(request, context);
    case 'topBirds':
      return renderTopBirds(context);
    case 'offspring':
      return renderOffspring(request, context);
    case 'pedigree':
      return renderPedigree(request, context);
    case 'shows':
      return renderShowResults(request, context);
    case 'vaccinations':
      return renderVaccinationList(request, context);
    case 'register':
      return renderFlockRegister(request, context);
  }
}

export async function renderReport(request: ReportRequest, context: ReportContext): Promise<Report> {
  const report = await renderByKind(request, context);
  return context.isIncomplete
    ? { ...report, warning: context.wording.t('transfer.sharedIncomplete') }
    : report;
}
