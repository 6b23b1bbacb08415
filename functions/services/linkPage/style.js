import { markup } from './markup.js';

// The app's palettes, in CSS that Opera Mini understands on a phone: no variables, grid or gaps.
export const STYLE = markup`
    *{box-sizing:border-box;margin:0}
    body{background:#F5F4FB;color:#13132A;font:16px/1.4 system-ui,Roboto,Arial,sans-serif;word-wrap:break-word}
    main{display:block;max-width:520px;margin:0 auto;padding:12px}
    .top,.card{border-radius:20px;margin-bottom:12px;overflow:hidden}
    .top{padding:16px;color:#fff}
    .alarm{background:#B00F1A}
    .caution{background:#FFC14D;color:#13132A}
    .calm{background:#2A1B4D}
    .state{display:inline-block;padding:4px 12px;border-radius:16px;background:#fff;color:#13132A;font-weight:700}
    .alarm .state{color:#8A0C14}
    .caution .state{background:#13132A;color:#fff}
    h1{margin:10px 0 4px;font-size:26px;line-height:1.2;letter-spacing:-.5px;text-wrap:balance}
    .shown{margin-top:6px;font-size:14px}
    h2{font-size:20px}
    .card{background:#fff;border:1px solid #D9D7E8}
    .words{padding:16px}
    .words p,li{margin-top:6px}
    ol{padding-left:22px}
    .title{padding:12px 16px}
    .map{position:relative;padding-top:66.67%;background:#EAE8F5}
    svg{position:absolute;top:0;left:0;width:100%;height:100%}
    text{font-size:12px;font-weight:700;fill:currentColor}
    .grid{stroke:#716F8F;stroke-opacity:.22}
    .trail{fill:none;stroke:#602FBE;stroke-width:4;stroke-linejoin:round;stroke-linecap:round}
    .start{fill:#fff;stroke:#602FBE;stroke-width:3}
    .live{fill:#D91E2A;stroke:#D91E2A}
    .stale{fill:#716F8F;stroke:#716F8F}
    .accuracy{fill-opacity:.16}
    .pin{stroke:#fff;stroke-width:3}
    .plate{fill:#fff}
    .scale{fill:none;stroke:currentColor;stroke-width:2}
    table{width:100%;border-collapse:collapse}
    th,td{padding:9px 16px;border-top:1px solid #D9D7E8}
    table:first-child tr:first-child *{border-top:0}
    th{padding-right:0;text-align:left;font-weight:400;white-space:nowrap}
    td{padding-left:8px;text-align:right}
    td small{white-space:nowrap}
    th,small,.foot{font-size:14px;color:#3F415C}
    .worrying *{color:#5F3A00}
    a{color:#52218F;font-weight:700}
    .link{display:block;padding:13px;text-align:center}
    .ruled{border-top:1px solid #D9D7E8}
    .button{display:block;width:100%;margin-bottom:12px;padding:14px;border:1px solid #716F8F;border-radius:28px;
        background:none;color:inherit;font:inherit;font-weight:700;text-align:center;text-decoration:none}
    .pair{margin-top:12px;overflow:hidden}
    .pair .button{float:left;width:49%;margin:0;padding:14px 0;font-size:14px;border-color:#602FBE;color:#52218F}
    .pair .button+.button{float:right}
    .button:active{opacity:.8}
    .button.main{background:#602FBE;border-color:#602FBE;color:#fff}
    .button.alarm{background:#B00F1A;border-color:#B00F1A;color:#fff}
    .warning{margin-bottom:10px;padding:10px 16px;border-radius:16px;background:#FFF0CC;font-size:14px}
    .no-signal{display:none;position:sticky;top:0;z-index:1;padding:10px 16px;background:#FFC14D;color:#13132A}
    .offline .no-signal{display:block}
    .offline .live{fill:#716F8F;stroke:#716F8F}
    .foot{padding:6px 8px 0;text-align:center}
    .credit{display:block;padding:4px 16px;text-align:right}
    @media (min-width:720px){
        main{max-width:720px}
        .places{display:grid;grid-template-columns:repeat(auto-fit,minmax(320px,1fr));column-gap:12px}
    }
    @media (prefers-color-scheme:dark){
        body{background:#09091A;color:#EDEDF5}
        .card{background:#13132A}
        .card,.ruled,th,td{border-color:#2A2B45}
        .map{background:#1E1F35}
        .plate{fill:#13132A}
        .trail,.start{stroke:#A273EE}
        .live{fill:#FF6B63;stroke:#FF6B63}
        th,small,.foot{color:#B4BAD6}
        .worrying *,.warning b{color:#FFC14D}
        .warning{background:#33260F}
        a,.pair .button{color:#D0B2F5}
        .pair .button{border-color:#A273EE}
    }`;
